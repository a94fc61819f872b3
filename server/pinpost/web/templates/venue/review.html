{% extends "venue/layout.html" %}

{% block heading %}Confirm the bill{% endblock %}

{% block body %}
{% call ui.split_ticket(split, code, "yellow") %}{{ ui.category_stamp(venue.category) }}{% endcall %}
<p class="secondary centered">Not redeemed yet. This can’t be undone.</p>
<form class="stack" method="post" action="/venue/redemptions">
  {{ ui.hidden_fields(csrf_token=csrf_token, code=code, bill=bill, bill_cents=split.bill_cents, submission_id=submission_id) }}
  <button class="button primary">Confirm {{ split.covered_cents | format_cents }}</button>
  <button class="button" formaction="/venue/bill">Change the bill</button>
</form>
{% endblock %}
