{% extends "layout.html" %}
{% from "partials/link_preview.html" import render_link_preview %}

{% block title %}Message @{{ handle }}{% endblock %}

{% block link_preview %}
  {{ render_link_preview(
    title="@" ~ handle ~ ": " ~ headline,
    description="Write to @" ~ handle ~ " anonymously. No name, no account, no trackers.",
    url=link,
    image_url=settings.public_url ~ assets.preview_image_url,
  ) }}
{% endblock %}
