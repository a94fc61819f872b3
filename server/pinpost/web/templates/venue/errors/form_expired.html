{% extends "venue/layout.html" %}

{% block heading %}Let’s try again{% endblock %}

{% block body %}
{% call ui.message_card("alert", "yellow", "That page was out of date") %}
Nothing was changed. If this keeps happening, allow cookies for this site.
{% endcall %}
<a class="button primary" href="/venue?code={{ code | urlencode }}">Start again</a>
{% endblock %}
