{% extends "layout.html" %}

{% block title %}Delete your account{% endblock %}
{% block page_name %}deletion{% endblock %}

{% block content %}
  <h1 class="display">{{ self.title() }}</h1>
  {% block form %}{% endblock %}
{% endblock %}

{% block footer_action %}{% endblock %}
