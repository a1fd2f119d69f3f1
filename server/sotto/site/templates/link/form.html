{% extends "link/layout.html" %}
{% from "partials/icons.html" import render_icon %}

{% block page_name %}send{% endblock %}

{% block content %}
  <form id="send-form" class="card" method="post" action="/{{ handle }}" data-handle="{{ handle }}">
    <div class="recipient">
      <div class="tile avatar theme-dark" aria-hidden="true">{{ handle[0] }}</div>
      <div>
        <strong>@{{ handle }}</strong>
        <p class="caption muted">won’t know who sent it</p>
      </div>
    </div>
    <h1 class="title user-text" dir="auto">{{ headline }}</h1>
    <div class="composer">
      {# HTML parsers drop the line break that follows the opening tag, and keep any in `text`. #}
      <textarea id="message-text" name="text" dir="auto" placeholder="Ask anything…"
        aria-label="Your message" aria-describedby="character-count form-error">
{{ text }}</textarea>
      <div class="composer-toolbar">
        <button id="idea-button" class="button" name="previous_idea" value="{{ idea }}">
          {{ render_icon("dice-5") }}Give me an idea
        </button>
        <span id="character-count" class="character-count caption muted">Up to {{ max_length }}</span>
      </div>
    </div>
    <p id="form-error" class="form-error" role="alert">{{ error_message }}</p>
    <input type="hidden" name="idempotency_key" value="{{ idempotency_key }}">
    <button id="send-button" class="button button-primary" type="submit">Send</button>
    <p class="consent caption muted">By sending, you confirm you’re 18+ and accept the <a href="/rules">rules</a>.</p>
  </form>
  <p class="footnote caption">{{ render_icon("lock-outline") }}No name, no account, no trackers.</p>
{% endblock %}
