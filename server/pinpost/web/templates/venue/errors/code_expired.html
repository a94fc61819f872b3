{% extends "venue/layout.html" %}

{% block heading %}Expired{% endblock %}

{% block body %}
{% call ui.message_card("clock", "orange", "Ask the guest to pay as usual") %}
The gift <span class="code">{{ code | format_code }}</span> has expired and can’t be used any more.
{% endcall %}
<a class="button primary" href="/venue">Enter another code</a>
{% endblock %}
