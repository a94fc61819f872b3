{% extends "venue/layout.html" %}

{% block heading %}Already used{% endblock %}

{% block body %}
{% if error.redemption %}
{% call ui.message_card("close", "orange", "Redeemed here before") %}
The gift <span class="code">{{ code | format_code }}</span> paid {{ error.redemption.split.covered_cents | format_cents }}
on {{ error.redemption.created_at | format_local_date(venue.time_zone) }}
at {{ error.redemption.created_at | format_local_time(venue.time_zone) }}. It can’t pay another bill.
{% endcall %}
{% else %}
{% call ui.message_card("close", "orange", "Ask the guest to pay as usual") %}
The gift <span class="code">{{ code | format_code }}</span> has already gone to the guest’s wallet.
{% endcall %}
{% endif %}
<a class="button primary" href="/venue">Enter another code</a>
{% if error.redemption %}
<a class="button" href="/venue/redemptions/{{ error.redemption.id }}">See that receipt</a>
{% endif %}
{% endblock %}
