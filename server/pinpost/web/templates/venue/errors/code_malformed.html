{% extends "venue/code.html" %}

{% block code_error %}
<strong>A code has 8 letters and numbers.</strong> Check that none is missing or extra.
{% endblock %}
