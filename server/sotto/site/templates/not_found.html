{% extends "layout.html" %}
{% from "partials/notice.html" import render_notice, render_unsent_message %}

{% block title %}This link doesn't exist{% endblock %}

{% block content %}
  {% call render_notice(
    "link-variant-off",
    self.title(),
    "Check the spelling, or ask whoever shared it for their current link.",
  ) %}
    {{ render_unsent_message(text) }}
  {% endcall %}
{% endblock %}
