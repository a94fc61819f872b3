{% extends "venue/layout.html" %}

{% block heading %}Redeemed{% endblock %}

{% block body %}
{% call ui.split_ticket(receipt.split, receipt.redeem_code, "green") %}
{{ ui.stamp("check", "violet") }}
{% endcall %}
<p class="secondary centered">
  {{ receipt.created_at | format_local_date(venue.time_zone) }} at
  {{ receipt.created_at | format_local_time(venue.time_zone) }}
</p>
<a class="button primary" href="/venue">Redeem another gift</a>
<a class="button" href="/venue/redemptions">See history</a>
{% endblock %}
