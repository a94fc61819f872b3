{% extends "base.html" %}
{% set messages = "emails" if channel == "email" else "texts" %}
{% block title %}Pinpost {{ messages }}{% endblock %}
{% block content %}
{% if is_unsubscribed %}
<section class="card taped stack tint-green">
  <p class="eyebrow">Unsubscribed</p>
  <h1>No more {{ messages }} about gifts</h1>
  <p>We’ll only write to <strong>{{ masked_address }}</strong> when someone asks for a code.</p>
</section>
<p class="secondary centered">Gifts sent to you still wait safely in the Pinpost app.</p>
<form method="post" action="/u/{{ token }}/undo">
  <button class="button">Turn {{ messages }} back on</button>
</form>
{% elif was_resubscribed %}
<section class="card taped stack tint-blue">
  <p class="eyebrow">Welcome back</p>
  <h1>{{ messages | capitalize }} are on again</h1>
  <p>News of your gifts can reach <strong>{{ masked_address }}</strong> again.</p>
</section>
<form method="post" action="/u/{{ token }}">
  <button class="button">Unsubscribe</button>
</form>
{% else %}
<section class="card taped stack tint-yellow">
  <p class="eyebrow">Notifications</p>
  <h1>Stop {{ messages }} from Pinpost?</h1>
  <p>
    We’ll stop telling <strong>{{ masked_address }}</strong> about gifts, replies and reminders.
    Gifts sent to you will still wait safely in the app.
  </p>
</section>
<section class="card">
  <h2>Just want fewer?</h2>
  <p class="secondary">If you have the app, choose which ones you get in Settings.</p>
</section>
<form method="post" action="/u/{{ token }}">
  <button class="button primary">Unsubscribe</button>
</form>
{% endif %}
{% endblock %}
