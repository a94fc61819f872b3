{% extends "venue/code.html" %}

{% block code_error %}
<strong>We don’t know that code.</strong> Check it, and that the guest’s ticket names your venue.
{% endblock %}
