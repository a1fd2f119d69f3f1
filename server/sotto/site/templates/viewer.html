{% extends "document.html" %}

{% block title %}Your inbox{% endblock %}

{% block head %}
  <meta name="color-scheme" content="light dark">
  {% for stylesheet_url in viewer_assets.stylesheet_urls %}
    <link rel="stylesheet" href="{{ stylesheet_url }}">
  {% endfor %}
  <script type="module" src="{{ viewer_assets.script_url }}"></script>
{% endblock %}

{% block body %}
  <div id="root">
    {# The first render replaces this element. #}
    <main class="splash">
      <img src="{{ assets.logo_url }}" width="72" height="72" alt="Sotto">
      <noscript>Turn on JavaScript to read your inbox in this browser.</noscript>
    </main>
  </div>
{% endblock %}
