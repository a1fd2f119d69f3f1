{% extends "link/layout.html" %}
{% from "partials/notice.html" import render_notice, render_unsent_message %}

{% block content %}
  {% call render_notice(
    "pause",
    "@" ~ handle ~ " is taking a break",
    "This link isn’t taking messages right now. Check back later.",
  ) %}
    {{ render_unsent_message(text) }}
  {% endcall %}
{% endblock %}
