{% extends "monitoring/layout.html" %}
{% set icon = "heart" %}

{% block heading %}We already have an answer{% endblock %}

{% block content %}
<p>We are very sorry. A verifier has confirmed that {{ planner_name }} has died, and we are writing to the people they chose. There is nothing more you need to do.</p>
<p>If this is a mistake, please ask them to open the Heirwell app right away. It shows who has been told.</p>
{% endblock %}
