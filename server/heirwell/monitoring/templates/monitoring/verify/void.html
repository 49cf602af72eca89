{% extends "monitoring/layout.html" %}
{% set icon = "check" %}

{% block heading %}We no longer need an answer{% endblock %}

{% block content %}
<p>Since we wrote to you, we have heard from {{ planner_name }} or from someone else they trust, so this link is closed.</p>
<p>Thank you for being there, and we’re sorry if we worried you.</p>
{% endblock %}
