{% extends "venue/layout.html" %}
{% set tab = "Payouts" %}
{% set STATUS_STYLES = {
  "pending": ("On its way", "clock", "yellow"),
  "completed": ("Paid", "bank", "green"),
  "failed": ("Didn’t go through", "close", "orange"),
  "returned": ("Returned by bank", "close", "orange"),
} %}

{% block heading %}Your payouts{% endblock %}

{% block body %}
<section class="card taped ticket tint-indigo">
  <div class="ticket-head">
    <p>
      <span class="eyebrow">Next payout</span>
      <span class="amount">{{ balance_cents | format_cents }}</span>
    </p>
    {{ ui.category_stamp(venue.category) }}
  </div>
  <hr />
  {% if not account %}
  <p>Pinpost support arranges your payouts. Give them a US bank account to be paid automatically.</p>
  {% elif account.suspension_reason %}
  <p class="notice tint-orange">
    <strong>Payouts are paused.</strong> We couldn’t pay your account ending in {{ account.bank_link.mask }}.
    Your money is safe: contact Pinpost support to get it moving.
  </p>
  {% else %}
  <p>Sent automatically to your account ending in {{ account.bank_link.mask }}.</p>
  {% endif %}
</section>
{% if page.items %}
<section class="card list">
  {% for payout in page.items %}
  {% set label, icon_name, tint = STATUS_STYLES[payout.status] %}
  <div class="row">
    <span class="icon-tile tint-{{ tint }}">{{ ui.icon(icon_name) }}</span>
    <p>
      <strong>{{ label }}</strong>
      <span class="secondary">{{ payout.created_at | format_local_date(venue.time_zone) }}</span>
    </p>
    <span class="list-amount">{{ payout.amount_cents | format_cents }}</span>
  </div>
  {% endfor %}
</section>
{{ ui.older_link(page) }}
{% else %}
{% call ui.hint("bank", "No payouts yet") %}Each one is listed here as soon as it’s sent.{% endcall %}
{% endif %}
{% endblock %}
