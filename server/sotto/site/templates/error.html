{% extends "layout.html" %}
{% from "partials/notice.html" import render_notice %}

{% block title %}
  {{- "That’s too long to send" if error.code == 413 else "Something went wrong" -}}
{% endblock %}

{% block content %}
  {% if error.code == 413 %}
    {{ render_notice("alert", self.title(), "Go back, shorten it and try again.") }}
  {% elif error.code < 500 %}
    {{ render_notice("alert", self.title(), "We couldn’t read that request. Go back and try again.") }}
  {% else %}
    {{ render_notice("alert", self.title(), "It’s us, not you. Try again in a moment.") }}
  {% endif %}
{% endblock %}
