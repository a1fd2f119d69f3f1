{% extends "layout.html" %}
{% from "partials/notice.html" import render_notice %}

{% block title %}This conversation no longer exists{% endblock %}

{% block content %}
  {{ render_notice("chat-remove", self.title(), "It was deleted, or part of the link is missing.") }}
{% endblock %}
