{% extends "base.html" %}
{% block title %}Link not found{% endblock %}
{% block content %}
<section class="card taped stack tint-orange">
  <p class="eyebrow">Notifications</p>
  <h1>This link doesn’t work</h1>
  <p>
    Part of it may be missing. Try the link in our latest message, or turn notifications off in the
    Pinpost app’s Settings.
  </p>
</section>
{% endblock %}
