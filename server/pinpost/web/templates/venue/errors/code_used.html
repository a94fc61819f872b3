{% extends "venue/layout.html" %}

{% block heading %}Already used{% endblock %}

{% block body %}
{% call ui.message_card("close", "orange", "Ask the guest to pay as usual") %}
The gift <span class="code">{{ code | format_code }}</span> has already been redeemed, here or in the guest’s app.
{% endcall %}
<a class="button primary" href="/venue">Enter another code</a>
<a class="button" href="/venue/redemptions">See history</a>
{% endblock %}
