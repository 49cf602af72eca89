{% extends "monitoring/layout.html" %}
{% set icon = "heart" %}

{% block heading %}We are so sorry for your loss{% endblock %}

{% block content %}
<p>Thank you for doing this for {{ planner_name }}. We know it can’t have been easy.</p>
<p>We are now sending a private message to each person they chose. We won’t ask anything more of you.</p>
{% endblock %}
