<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Sotto</title>
  <link rel="icon" href="{{ assets.favicon_url }}" sizes="32x32">
  <link rel="icon" href="{{ assets.logo_url }}" type="image/svg+xml">
  <link rel="apple-touch-icon" href="{{ assets.touch_icon_url }}">
  {% block head %}{% endblock %}
</head>
<body data-page="{% block page_name %}{% endblock %}">
  {% block body %}{% endblock %}
</body>
</html>
