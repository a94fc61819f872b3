{% extends "base.html" %}
{% set is_delivered = sender_name is not none %}
{% set name = sender_name or "Someone" %}
{% set page_title = name ~ " sent you a Drop" if is_delivered else "Pinpost" %}

{% block title %}{{ page_title }}{% endblock %}

{% block head %}
<meta property="og:site_name" content="Pinpost" />
<meta property="og:title" content="{{ page_title }}" />
<meta property="og:description" content="A Drop is a card and a gift, tied to a real place." />
<link rel="stylesheet" href="/static/invite.css" />
{% endblock %}

{% block content %}
<div class="invite-heading centered">
  {% if is_delivered %}
  <p class="eyebrow">Something for you</p>
  <h1><bdi>{{ name }}</bdi> sent you a&nbsp;Drop</h1>
  {% else %}
  <p class="eyebrow">Nothing to open</p>
  <h1>This Drop isn’t available</h1>
  {% endif %}
</div>

{% include "invite/envelope.svg" %}

{% if is_delivered %}
<p class="centered">Inside is a card made for you, and a gift for a place they picked.</p>
<a class="button primary" href="{{ app_url }}">Open in Pinpost</a>
{% else %}
<p class="centered">Check that you have the whole link, or ask the person who sent it.</p>
<a class="button" href="{{ app_url }}">Open Pinpost</a>
{% endif %}

<section class="card taped stack">
  <h2>New to Pinpost?</h2>
  <ol class="steps">
    <li>Get the free app.</li>
    <li>Sign in with your phone number. If your invite came by email, confirm that address too.</li>
    <li>Find your Drops in Your Cards.</li>
  </ol>
  {% if app_store_url or play_store_url %}
  <div class="store-links">
    {% if app_store_url %}<a class="button" href="{{ app_store_url }}">App Store</a>{% endif %}
    {% if play_store_url %}<a class="button" href="{{ play_store_url }}">Google Play</a>{% endif %}
  </div>
  {% endif %}
</section>

<p class="secondary centered">
  Only the person a Drop was sent to can open it. Opening one never costs anything.
</p>
{% endblock %}
