{% extends "monitoring/layout.html" %}
{% set icon = "check" %}

{% block heading %}We already have your answer{% endblock %}

{% block content %}
<p>You told us that {{ planner_name }} was alive, and this link works only once. Thank you.</p>
<p>If they stop checking in again, we’ll send their verifiers a new link.</p>
{% endblock %}
