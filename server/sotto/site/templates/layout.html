{% extends "document.html" %}
{% from "partials/icons.html" import render_icon %}

{% block head %}
  {% block link_preview %}{% endblock %}
  {# Inlined so that the first paint needs no second request. The CSP allows it by its hash. #}
  <style>{{ assets.stylesheet | safe }}</style>
  <script type="module" src="{{ assets.script_url }}"></script>
{% endblock %}

{% block body %}
  <header class="site-header">
    <a class="title" href="/" aria-label="Sotto home">{{ render_icon("logo") }}sotto</a>
    <a class="caption" href="/sent">Sent messages</a>
  </header>
  <main>
    {% block content %}{% endblock %}
  </main>
  <footer class="site-footer">
    {% block footer_action %}
      <a class="button button-translucent" href="/">Get your own link</a>
    {% endblock %}
    <nav class="footer-links caption" aria-label="About Sotto">
      <a href="/rules">Rules</a>
      <a href="/privacy">Privacy</a>
      {% block footer_links %}{% endblock %}
      <a href="{{ settings.source_code_url }}">Source code</a>
    </nav>
  </footer>
{% endblock %}
