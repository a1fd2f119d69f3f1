{% extends "layout.html" %}
{% from "partials/icons.html" import render_icon %}

{% block title %}Your private reply page{% endblock %}
{% block page_name %}reply{% endblock %}

{% block content %}
  <div id="conversation" aria-live="polite" data-reply-token="{{ reply_token }}">
    {% include "reply/conversation.html" %}
  </div>
  <p id="connection-status" class="warning-bar" role="status" hidden>
    {{ render_icon("cloud-off-outline") }}We can’t reach Sotto right now. We’ll keep trying.
  </p>
  <section class="card private-link">
    <h2>Keep this page</h2>
    <p class="muted">
      <span id="saved-hint" hidden>
        It’s saved in this browser. Copy the private link to check from anywhere else.
      </span>
      <span id="unsaved-hint">
        It isn’t saved in this browser, so bookmark it or copy its private link.
      </span>
      Anyone with the link can read it.
    </p>
    <label id="manual-copy" class="field" hidden>
      <span class="caption muted">Your browser blocked copying, so copy the link from here</span>
      <input id="private-link" value="{{ settings.public_url }}/reply/{{ reply_token }}" readonly>
    </label>
    <button id="copy-button" class="button" hidden>
      {{ render_icon("content-copy") }}Copy private link
    </button>
    <noscript><a class="button" href="/reply/{{ reply_token }}">Check for a reply</a></noscript>
  </section>
  <p id="toast" class="toast theme-dark" role="status"></p>
{% endblock %}
