#!/bin/sh
# Lets debug builds reach Metro and the development server over HTTP. Release builds allow only HTTPS.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development server.' "$info_plist_path"
fi
