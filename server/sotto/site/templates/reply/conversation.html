{% from "partials/icons.html" import render_icon %}

{% macro render_text(text) %}
  {% set is_short = text | length <= 140 and text.count("\n") < 4 %}
  <p class="user-text {{ 'title' if is_short }}" dir="auto">{{ text }}</p>
{% endmacro %}

<div class="conversation stack">
  <h1 class="display">{{ "You got a reply" if conversation.reply else "Sent! Their reply will show up here." }}</h1>
  <div class="bubble bubble-sent theme-dark">
    <p class="caption muted">Your message</p>
    {{ render_text(conversation.message) }}
  </div>
  {% if conversation.reply %}
    <div class="bubble bubble-reply theme-light">
      <p class="caption muted">Their reply</p>
      {{ render_text(conversation.reply) }}
    </div>
  {% else %}
    <p class="bubble bubble-pending">{{ render_icon("clock-outline") }}No reply yet</p>
  {% endif %}
</div>
