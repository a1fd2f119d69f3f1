{% from "partials/icons.html" import render_icon %}

{% macro render_notice(icon_name, title, description, heading_tag="h1") %}
  <div class="card notice">
    <div class="notice-artwork"><div class="tile">{{ render_icon(icon_name) }}</div></div>
    <{{ heading_tag }} class="title">{{ title }}</{{ heading_tag }}>
    <p class="muted">{{ description }}</p>
    {{ caller() if caller }}
  </div>
{% endmacro %}

{% macro render_unsent_message(text) %}
  {% if text %}
    <div class="unsent-message">
      <p class="caption muted">Your message wasn’t sent</p>
      <p class="user-text" dir="auto">{{ text }}</p>
    </div>
  {% endif %}
{% endmacro %}
