{% extends "venue/layout.html" %}
{% set tab = "Redeem" %}

{% block heading %}Redeem a gift{% endblock %}

{% block body %}
<form class="stack" method="post" action="/venue/bill">
  {{ ui.hidden_fields(csrf_token=csrf_token) }}
  <section class="card taped ticket tint-yellow">
    <div class="ticket-head">
      <p>
        <span class="handwriting">Someone’s treat</span>
        Ask your guest for the code on their ticket.
      </p>
      {{ ui.category_stamp(venue.category) }}
    </div>
    <hr />
    <label class="field">
      Gift code
      <input class="code-input" name="code" value="{{ code | format_code }}" aria-invalid="{{ (error is defined) | lower }}"
        required maxlength="64" autocomplete="off" autocapitalize="characters" autocorrect="off" spellcheck="false" />
    </label>
    {% if error is defined %}
    <p class="notice tint-orange" role="alert">{% block code_error %}{% endblock %}</p>
    {% endif %}
  </section>
  <button class="button primary">Check code</button>
</form>
{% if not code %}
{% call ui.hint("scan", "Faster with your camera") %}
Just point it at the guest’s QR code.
{% endcall %}
{% endif %}
{% endblock %}
