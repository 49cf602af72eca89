{% extends "monitoring/layout.html" %}
{% set icon = "heart" %}

{% block heading %}{{ content.heading }}{% endblock %}

{% block content %}
{% for paragraph in content.paragraphs %}
<p>{{ paragraph }}</p>
{% endfor %}
<dl class="rows">
  {% for asset_name, percent in content.table_rows %}
  <div><dt>{{ asset_name }}</dt><dd>{{ percent }}</dd></div>
  {% endfor %}
</dl>
{% for paragraph in content.closing_paragraphs %}
<p>{{ paragraph }}</p>
{% endfor %}
{% endblock %}

{% block footer %}{{ content.footer }}{% endblock %}
