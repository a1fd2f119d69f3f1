{% extends "layout.html" %}
{% from "partials/icons.html" import render_icon %}
{% from "partials/notice.html" import render_notice %}

{% macro render_dialog(id, title, description, confirm_label) %}
  <dialog id="{{ id }}" class="sheet" closedby="any" aria-labelledby="{{ id }}-title">
    <form class="card" method="dialog">
      <h2 id="{{ id }}-title" class="title">{{ title }}</h2>
      <p class="muted">{{ description }}</p>
      <button class="button button-danger">{{ confirm_label }}</button>
      <button class="button" autofocus>Cancel</button>
    </form>
  </dialog>
{% endmacro %}

{% block title %}Sent messages{% endblock %}
{% block page_name %}sent{% endblock %}

{% block content %}
  <h1 class="display">Sent messages</h1>

  <div class="stack" data-state="list" hidden>
    <p>Only this browser has this list.</p>
    <p id="connection-status" class="warning-bar" role="status" hidden>
      {{ render_icon("cloud-off-outline") }}We can’t reach Sotto right now.
      <button id="retry-button">Retry</button>
    </p>
    <ul id="sent-list" class="sent-list stack"></ul>
    <button id="forget-all-button" class="button text-button">
      {{ render_icon("trash-can-outline") }}Forget all
    </button>
  </div>

  <div data-state="empty" hidden>
    {{ render_notice(
      "send",
      "Nothing sent yet",
      "Open a friend’s Sotto link and ask away. Your messages and their replies will be listed here.",
      heading_tag="h2",
    ) }}
  </div>

  {% set unavailable_notice = render_notice(
    "lock-outline",
    "This browser can’t keep a list",
    "The list needs JavaScript and site storage. You can still bookmark the page that opens after you send.",
    heading_tag="h2",
  ) %}
  <div data-state="unavailable" hidden>{{ unavailable_notice }}</div>
  <noscript>{{ unavailable_notice }}</noscript>

  <template id="sent-row">
    <li class="sent-row">
      <a>
        <div class="tile">{{ render_icon("logo") }}</div>
        <div>
          <div class="sent-preview">
            <p class="skeleton" data-state="loading"></p>
            <p data-state="loaded" dir="auto" hidden></p>
            <p class="muted" data-state="deleted" hidden>This conversation no longer exists</p>
            <p class="muted" data-state="failed" hidden>Couldn’t load this message</p>
          </div>
          <p class="sent-details caption muted">
            <span class="sent-date"></span>
            <span class="badge" data-state="pending" hidden>No reply yet</span>
            <span class="badge badge-accent" data-state="replied" hidden>{{ render_icon("check") }}Replied</span>
          </p>
        </div>
      </a>
      <button class="button" aria-label="Forget this message">{{ render_icon("close") }}</button>
    </li>
  </template>

  {{ render_dialog(
    "forget-dialog",
    "Forget this message?",
    "It leaves this list but stays in their inbox. You’ll need its private link to see a reply.",
    "Forget message",
  ) }}
  {{ render_dialog(
    "forget-all-dialog",
    "Forget all messages?",
    "They leave this list but aren’t unsent. You’ll need their private links to see any replies.",
    "Forget all messages",
  ) }}
{% endblock %}
