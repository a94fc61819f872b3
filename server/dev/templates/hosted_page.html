{% extends "base.html" %}

{% block title %}{{ title }}{% endblock %}

{% block masthead %}<span class="badge tint-yellow">Test mode</span>{% endblock %}

{% block content %}
<section class="card taped tint-indigo">
  {% if amount_cents is defined %}
  <h1 class="eyebrow">{{ title }}</h1>
  <p class="amount">{{ amount_cents | format_cents }}</p>
  {% else %}
  <h1>{{ title }}</h1>
  {% endif %}
  <p class="secondary">{{ subtitle }}</p>
</section>
{% if choices is defined %}
<form method="post" class="stack">
  <div class="card">
    {% for outcome, label in choices.items() %}
    <div class="row">
      <div>
        <h2>{{ label }}</h2>
        <p class="secondary">{{ descriptions[outcome] }}</p>
      </div>
      <button
        class="button compact {{ 'primary' if loop.first else '' }}"
        name="outcome"
        value="{{ outcome }}"
        aria-label="{{ action }}: {{ label }}"
      >
        {{ action }}
      </button>
    </div>
    {% endfor %}
  </div>
  <button class="button" name="outcome" value="abandoned">Cancel</button>
</form>
{% endif %}
{% endblock %}
