{% extends "layout.html" %}

{% block page_name %}legal{% endblock %}

{% block content %}
  <nav class="legal-tabs" aria-label="Policies">
    {% for path, label in [("/rules", "Rules"), ("/privacy", "Privacy"), ("/child-safety", "Child safety")] %}
      {% if path == request.path %}
        <a class="button theme-dark" href="{{ path }}" aria-current="page">{{ label }}</a>
      {% else %}
        <a class="button button-translucent" href="{{ path }}">{{ label }}</a>
      {% endif %}
    {% endfor %}
  </nav>
  <article class="card legal">
    <h1 class="display">{{ self.title() }}</h1>
    <p class="legal-summary">{% block summary %}{% endblock %}</p>
    {% block article %}{% endblock %}
    <h2 class="title">Contact</h2>
    <p>
      {% block contact_reason %}{% endblock %}
      <a href="mailto:{{ settings.contact_email }}">{{ settings.contact_email }}</a>.
    </p>
  </article>
{% endblock %}
