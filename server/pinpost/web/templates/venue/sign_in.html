{% extends "venue/layout.html" %}

{% block heading %}Sign in{% endblock %}

{% block body %}
<section class="card taped ticket ticket-head tint-yellow">
  {% if code %}
  <p>
    <span class="handwriting">A gift is waiting</span>
    Sign in to redeem <span class="code">{{ code | format_code }}</span>
  </p>
  {% else %}
  <p>
    <span class="handwriting">Someone picked your place</span>
    Redeem your guests’ gifts and follow your payouts.
  </p>
  {% endif %}
  {{ ui.stamp("key", "violet") }}
</section>
<form class="stack" method="post" action="/venue/sign-in">
  {{ ui.hidden_fields(csrf_token=csrf_token, code=code) }}
  <label class="field">
    Venue key
    <input name="key" value="{{ rejected_key | default }}" aria-invalid="{{ (rejected_key is defined) | lower }}"
      required maxlength="64" autocomplete="off" autocapitalize="characters" autocorrect="off" spellcheck="false" />
    {% if rejected_key is defined %}
    <span class="field-error" role="alert">That key doesn’t work. Check it, or ask your manager if it was replaced.</span>
    {% else %}
    <span class="secondary">Your manager got it when you joined Pinpost.</span>
    {% endif %}
  </label>
  <button class="button primary">Sign in</button>
</form>
{% call ui.hint("receipt", "No key at hand?") %}
Your guest can pay as usual and tap “I’m here” in their app to get the gift.
{% endcall %}
{% endblock %}
