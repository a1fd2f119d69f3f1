{% extends "layout.html" %}
{% from "partials/icons.html" import render_icon %}
{% from "partials/notice.html" import render_notice, render_unsent_message %}

{% block title %}
  {{- "That’s too long to send" if error.code == 413 else "Something went wrong" -}}
{% endblock %}

{% block content %}
  {% if error.code == 413 %}
    {{ render_notice("alert", self.title(), "Go back, shorten it and try again.") }}
  {% elif error.code < 500 %}
    {{ render_notice("alert", self.title(), "We couldn’t read that request. Go back and try again.") }}
  {% elif request.method == "POST" %}
    {% call render_notice("alert", self.title(), "It’s us, not you. Go back and try again in a moment.") %}
      {{ render_unsent_message(request.form.get("text")) }}
    {% endcall %}
  {% else %}
    {% call render_notice("alert", self.title(), "It’s us, not you. Try again in a moment.") %}
      <a class="button button-primary" href="{{ request.path }}">{{ render_icon("refresh") }}Retry</a>
    {% endcall %}
  {% endif %}
{% endblock %}
