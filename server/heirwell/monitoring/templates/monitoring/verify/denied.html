{% extends "monitoring/layout.html" %}
{% set icon = "check" %}

{% block heading %}Thank you. We’re glad to hear it.{% endblock %}

{% block content %}
<p>You told us that {{ planner_name }} is alive. We have sent nothing to the people in their plan, and their regular check-ins will carry on.</p>
<p>When you next speak, you might remind them to open Heirwell. If you answered by mistake, we will ask you again after their next missed check-in.</p>
{% endblock %}
