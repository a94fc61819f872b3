{% extends "venue/layout.html" %}
{% set tab = "History" %}

{% block heading %}Redeemed gifts{% endblock %}

{% block body %}
{% if page.items %}
<section class="card list">
  {% for receipt in page.items %}
  <a class="row" href="/venue/redemptions/{{ receipt.redemption_id }}">
    <span class="icon-tile tint-green">{{ ui.icon("check") }}</span>
    <p>
      <strong class="code">{{ receipt.redeem_code | format_code }}</strong>
      <span class="secondary">
        {{ receipt.created_at | format_local_date(venue.time_zone) }},
        {{ receipt.created_at | format_local_time(venue.time_zone) }}
      </span>
    </p>
    <span class="list-amount">{{ receipt.split.covered_cents | format_cents }}</span>
  </a>
  {% endfor %}
</section>
{{ ui.older_link(page) }}
{% else %}
{% call ui.message_card("receipt", "indigo", "No gifts redeemed yet") %}
Each gift you redeem is listed here with its receipt.
{% endcall %}
<a class="button primary" href="/venue">Redeem a gift</a>
{% endif %}
{% endblock %}
