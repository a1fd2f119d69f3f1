#!/bin/sh
# GoogleService-Info.plist is not in git, and Xcode fails on a listed resource that is missing.
set -eu

config_path="$PROJECT_DIR/GoogleService-Info.plist"
if [ -f "$config_path" ]; then
  cp "$config_path" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi
