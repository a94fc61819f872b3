{% extends "venue/layout.html" %}
{% set wait_minutes = (error.details.retry_after_seconds / 60) | round(method="ceil") | int %}

{% block heading %}Too many tries{% endblock %}

{% block body %}
{% call ui.message_card("clock", "yellow", "Try again in " ~ wait_minutes ~ " min") %}
Several codes didn’t match. Your guest can also pay as usual and tap “I’m here” in their app.
{% endcall %}
<a class="button primary" href="/venue?code={{ code | urlencode }}">Back to the code</a>
{% endblock %}
