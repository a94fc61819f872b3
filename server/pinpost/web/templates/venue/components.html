{% set ICON_PATHS = {
  "activity": "M3 7h18v3a2 2 0 0 0 0 4v3H3v-3a2 2 0 0 0 0-4zM15 7v2m0 2v2m0 2v2",
  "alert": "M12 4 2.5 20h19zM12 10v4.5m0 2.5v.1",
  "bank": "M3 9.5 12 4l9 5.5zM6 12.5V17m6-4.5V17m6-4.5V17M3 20h18",
  "charity": "M12 20S3.5 14.8 3.5 9A4.5 4.5 0 0 1 12 7a4.5 4.5 0 0 1 8.5 2c0 5.8-8.5 11-8.5 11z",
  "check": "m5 12.5 5 5L19 7",
  "clock": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7v5.5h4",
  "close": "m6 6 12 12M18 6 6 18",
  "key": "M15.5 3.5a5 5 0 1 0 0 10 5 5 0 0 0 0-10zM12 12l-8.5 8.5m2-2L8 21m.5-5.5 2 2",
  "receipt": "M6 3h12v18l-3-2-3 2-3-2-3 2zM9.5 8h5m-5 4h5",
  "restaurant": "M5 3v5a3 3 0 0 0 6 0V3M8 3v18M19 21V3c-3 1-4 5-4 11h4",
  "scan": "M4 9V6a2 2 0 0 1 2-2h3m6 0h3a2 2 0 0 1 2 2v3m0 6v3a2 2 0 0 1-2 2h-3m-6 0H6a2 2 0 0 1-2-2v-3M8 12h8",
  "search": "M10.5 4a6.5 6.5 0 1 0 0 13 6.5 6.5 0 0 0 0-13zM15.5 15.5 20 20",
} %}
{% set CATEGORY_TINTS = {"restaurant": "orange", "activity": "blue", "charity": "green"} %}

{% macro icon(name) %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ ICON_PATHS[name] }}" /></svg>
{% endmacro %}

{% macro stamp(icon_name, tint) %}
<span class="venue-stamp"><span class="tint-{{ tint }}">{{ icon(icon_name) }}</span></span>
{% endmacro %}

{% macro category_stamp(category) %}
{{ stamp(category, CATEGORY_TINTS[category]) }}
{% endmacro %}

{% macro hidden_fields() %}
{% for name, value in kwargs.items() %}
<input type="hidden" name="{{ name }}" value="{{ value }}" />
{% endfor %}
{% endmacro %}

{% macro hint(icon_name, title) %}
<aside class="card hint">
  <span class="icon-tile tint-blue">{{ icon(icon_name) }}</span>
  <p><strong>{{ title }}</strong><span class="secondary">{{ caller() }}</span></p>
</aside>
{% endmacro %}

{% macro message_card(icon_name, tint, title) %}
<section class="card taped message tint-{{ tint }}">
  {{ stamp(icon_name, "violet") }}
  <h2>{{ title }}</h2>
  <p>{{ caller() }}</p>
</section>
{% endmacro %}

{% macro split_ticket(split, code, tint) %}
<section class="card taped ticket tint-{{ tint }}">
  <div class="ticket-head">
    <p>
      <span class="eyebrow">{{ "Still due from the guest" if split.due_cents else "Nothing more to pay" }}</span>
      <span class="amount">{{ split.due_cents | format_cents }}</span>
    </p>
    {{ caller() }}
  </div>
  <hr />
  <dl>
    <div class="row"><dt>Code</dt><dd class="code">{{ code | format_code }}</dd></div>
    <div class="row"><dt>Bill</dt><dd>{{ split.bill_cents | format_cents }}</dd></div>
    <div class="row"><dt>Pinpost pays you</dt><dd>{{ split.covered_cents | format_cents }}</dd></div>
    {% if split.remainder_cents %}
    <div class="row"><dt>To the guest’s wallet</dt><dd>{{ split.remainder_cents | format_cents }}</dd></div>
    {% endif %}
  </dl>
</section>
{% endmacro %}

{% macro older_link(page) %}
{% if page.next_cursor %}
<a class="button" href="?cursor={{ page.next_cursor | urlencode }}">Show older</a>
{% endif %}
{% endmacro %}
