{% extends "venue/layout.html" %}

{% block heading %}Page not found{% endblock %}

{% block body %}
{% call ui.message_card("search", "indigo", "There’s nothing at this address") %}
The link may be incomplete or belong to another venue.
{% endcall %}
<a class="button primary" href="/venue">Back to the start</a>
{% endblock %}
