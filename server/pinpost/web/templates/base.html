<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}Pinpost{% endblock %}</title>
    <link rel="icon" href="/static/icon.svg" />
    <link rel="stylesheet" href="/static/pinpost.css" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="masthead">
      <span class="wordmark"><img src="/static/icon.svg" alt="" />Pinpost</span>
      {% block masthead %}{% endblock %}
    </header>
    <main class="stack">{% block content %}{% endblock %}</main>
  </body>
</html>
