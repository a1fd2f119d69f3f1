{% extends "deletion/layout.html" %}

{% block form %}
  <form class="card" method="post" action="/delete-account/confirm">
    <h2>This can’t be undone</h2>
    <p class="muted">These are deleted right away:</p>
    <ul class="bullet-list">
      <li>Your profile{% if handle %} and the link for <strong>@{{ handle }}</strong>{% endif %}</li>
      <li>Every message and reply</li>
      <li>Your filtered words, reports, blocks, streak and paired browsers</li>
    </ul>
    <label class="field">
      <span class="caption muted">Type DELETE to confirm</span>
      <input name="confirmation" value="{{ confirmation }}" autocomplete="off"
        autocapitalize="characters" spellcheck="false" required aria-describedby="form-error"
        {% if error_message %}aria-invalid="true" autofocus{% endif %}>
    </label>
    <p id="form-error" class="form-error" role="alert">{{ error_message }}</p>
    <input type="hidden" name="deletion_token" value="{{ deletion_token }}">
    <button class="button button-danger" type="submit">Delete account</button>
    <a class="button" href="/">Keep my account</a>
  </form>
{% endblock %}
