{% extends "venue/layout.html" %}

{% block heading %}Good to use{% endblock %}

{% block body %}
<section class="card taped ticket tint-yellow">
  <div class="ticket-head">
    <p>
      <span class="eyebrow">Gift value</span>
      <span class="amount">{{ drop.amount_cents | format_cents }}</span>
    </p>
    {{ ui.category_stamp(venue.category) }}
  </div>
  <hr />
  <p class="ticket-foot">
    <span class="secondary">Use by {{ drop.expires_at | format_local_date(venue.time_zone) }}</span>
    <span class="code code-chip">{{ drop.redeem_code | format_code }}</span>
  </p>
</section>
<form class="stack" method="post" action="/venue/review">
  {{ ui.hidden_fields(csrf_token=csrf_token, code=drop.redeem_code) }}
  <label class="field">
    Bill total in US dollars
    <input class="amount-input" name="bill" value="{{ bill }}" aria-invalid="{{ is_bill_invalid | lower }}"
      required autofocus maxlength="20" inputmode="decimal" autocomplete="off" />
    {% if is_bill_invalid %}
    <span class="field-error" role="alert">
      Enter an amount from $0.01 to {{ MAX_BILL_CENTS | format_cents }} with at most two decimals, like 32.50.
    </span>
    {% else %}
    <span class="secondary">The whole bill, even if it’s more than the gift.</span>
    {% endif %}
  </label>
  <button class="button primary">Continue</button>
  <a class="button" href="/venue">Cancel</a>
</form>
{% endblock %}
