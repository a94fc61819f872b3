{% extends "emails/layout.html" %}
{% block headline %}{{ wording.headline }}{% endblock %}
{% block content %}
<p style="margin: 0 0 20px">{{ wording.detail }}</p>
<a href="{{ drop_url }}" style="display: block; padding: 14px; background: #C8F43D; border: 2px solid #17151D; border-radius: 16px; color: #17151D; font-weight: bold; text-align: center; text-decoration: none">{{ wording.link_label }}</a>
<p style="margin: 16px 0 0; color: #46414F; font-size: 14px; line-height: 20px">The button goes to<br><a href="{{ drop_url }}" style="color: #5B3CCB; word-break: break-all">{{ drop_url }}</a></p>
{% if is_for_invitee %}
<p style="margin: 20px 0 0; padding: 16px; background: #EEECFF; border-radius: 16px; font-size: 14px; line-height: 20px"><strong>New to Pinpost?</strong><br>{% include "emails/introduction.txt" %}</p>
{% endif %}
{% endblock %}
{% block footer %}
Don't want these emails? <a href="{{ unsubscribe_url }}" style="color: #5B3CCB">Unsubscribe</a>
{% endblock %}
