{% extends "layout.html" %}
{% from "partials/icons.html" import render_icon %}
{% from "partials/link_preview.html" import render_link_preview %}

{% macro render_feature(icon_name, title) %}
  <li class="card">
    <div class="tile">{{ render_icon(icon_name) }}</div>
    <h3 class="title">{{ title }}</h3>
    <p class="muted">{{ caller() }}</p>
  </li>
{% endmacro %}

{% macro render_download_link(url, icon_name, label) %}
  <a class="button theme-dark" href="{{ url }}">{{ render_icon(icon_name) }}{{ label }}</a>
{% endmacro %}

{% block title %}Your anonymous inbox{% endblock %}
{% block page_name %}home{% endblock %}

{% block link_preview %}
  {{ render_link_preview(
    title=self.tagline(),
    description=self.pitch(),
    url=settings.public_url,
    image_url=settings.public_url ~ assets.preview_image_url,
  ) }}
{% endblock %}

{% block content %}
  <section class="hero">
    <div class="hero-text stack">
      <h1 class="display">{% block tagline %}Hear what they’d never ask out loud.{% endblock %}</h1>
      <p>{% block pitch %}Share one link, get anonymous messages and answer the ones you like.{% endblock %}</p>
      <div class="hero-actions">
        {% if settings.play_store_url %}
          {{ render_download_link(settings.play_store_url, "google-play", "Get it for Android") }}
        {% endif %}
        {% if settings.app_store_url %}
          {{ render_download_link(settings.app_store_url, "apple", "Get it for iPhone") }}
        {% endif %}
        {% if not (settings.play_store_url or settings.app_store_url) %}
          {{ render_download_link(settings.source_code_url, "code-tags", "Get the source code") }}
        {% endif %}
        <a class="button button-translucent" href="/pair">{{ render_icon("monitor") }}Open my inbox here</a>
      </div>
    </div>
    <div class="hero-artwork" aria-hidden="true">
      <p class="bubble title theme-light">What’s your most chaotic travel story?</p>
      <p class="bubble bubble-sent title theme-dark">You always make people feel welcome</p>
      <p class="bubble title">Fav movie? 🍿</p>
    </div>
  </section>

  <section class="home-section stack">
    <h2 class="display">How it works</h2>
    <ol class="card-grid">
      {% call render_feature("link-variant", "Share your link") %}
        Pick a handle in the app. Post the link in your bio, a group chat or a story sticker.
      {% endcall %}
      {% call render_feature("inbox", "Get messages") %}
        Friends write from any browser. They need no name, no account and no app.
      {% endcall %}
      {% call render_feature("reply", "Reply in private") %}
        Your answer lands on the sender’s private page. You never learn who they are.
      {% endcall %}
    </ol>
  </section>

  <section class="home-section stack">
    <h2 class="display">You’re in control</h2>
    <ul class="card-grid">
      {% call render_feature("filter-variant", "Filter words") %}
        List the words, phrases and emoji you don’t want. Messages with them never arrive.
      {% endcall %}
      {% call render_feature("pause", "Take a break") %}
        Pause your link for an hour, a day or as long as you like.
      {% endcall %}
      {% call render_feature("flag", "Report and block") %}
        A report hides the message at once and sends it to a moderator. You can block its sender too.
      {% endcall %}
    </ul>
  </section>
{% endblock %}

{% block footer_action %}{% endblock %}

{% block footer_links %}
  <a href="/child-safety">Child safety</a>
  <a href="/delete-account">Delete account</a>
{% endblock %}
