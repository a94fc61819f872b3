{% extends "base.html" %}
{% import "venue/components.html" as ui %}

{% block title %}{{ self.heading() }} · Pinpost{% endblock %}

{% block head %}
<link rel="stylesheet" href="/static/venue.css" />
{% endblock %}

{% block masthead %}
{% if venue is defined %}
<form method="post" action="/venue/sign-out">
  {{ ui.hidden_fields(csrf_token=csrf_token) }}
  <button class="button compact">Sign out</button>
</form>
{% endif %}
{% endblock %}

{% block content %}
<hgroup>
  <p class="eyebrow"><bdi>{{ venue.name if venue is defined else "For venue staff" }}</bdi></p>
  <h1>{% block heading %}{% endblock %}</h1>
</hgroup>
{% if tab is defined and venue.category != "charity" %}
<nav class="tabs">
  {% for label, path in [("Redeem", "/venue"), ("History", "/venue/redemptions"), ("Payouts", "/venue/payouts")] %}
  <a href="{{ path }}" aria-current="{{ 'page' if label == tab else 'false' }}">{{ label }}</a>
  {% endfor %}
</nav>
{% endif %}
{% block body %}{% endblock %}
{% endblock %}
