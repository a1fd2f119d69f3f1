{% extends "deletion/layout.html" %}

{% block form %}
  <form class="card" method="post" action="/delete-account">
    <h2>First, sign in</h2>
    <p class="muted">Nothing is deleted until you confirm on the next page.</p>
    <label class="field">
      <span class="caption muted">Email</span>
      <input name="email" type="email" value="{{ email }}" autocomplete="username" required>
    </label>
    <label class="field">
      <span class="caption muted">Password</span>
      <input name="password" type="password" autocomplete="current-password" required
        aria-describedby="form-error" {{ "autofocus" if email }}>
    </label>
    <p id="form-error" class="form-error" role="alert">{{ error_message }}</p>
    <button class="button button-primary" type="submit">Sign in</button>
    <p class="caption muted">
      Forgot your password? Reset it from the app’s sign-in screen, or write to
      <a href="mailto:{{ settings.contact_email }}">{{ settings.contact_email }}</a>.
    </p>
  </form>
{% endblock %}
