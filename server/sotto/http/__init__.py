"""Request handling that the JSON API and the HTML site share."""
