{% extends "layout.html" %}
{% from "partials/notice.html" import render_notice %}

{% block title %}Your account is deleted{% endblock %}

{% block content %}
  {{ render_notice(
    "check-bold",
    self.title(),
    "Your profile, link, messages and replies are gone. Thanks for trying Sotto.",
  ) }}
{% endblock %}

{% block footer_action %}{% endblock %}
