{% extends "email/layout.html" %}

{% macro render_section(paragraphs, table_rows) %}
{% for paragraph in paragraphs %}
<p>{{ paragraph }}</p>
{% endfor %}
{% if table_rows %}
<table width="100%" cellpadding="0" cellspacing="0" style="margin: 20px 0; padding: 4px 16px; background: #F2F6FC; border-radius: 16px;">
{% for label, value in table_rows %}
{% set cell_style = "padding: 12px 0;" if loop.first else "padding: 12px 0; border-top: 1px solid #E3EBF5;" %}
<tr>
<td style="{{ cell_style }} word-break: break-word;">{{ label }}</td>
<td align="right" style="{{ cell_style }} padding-left: 12px; color: #1A4C8A; font-weight: 800; white-space: nowrap;">{{ value }}</td>
</tr>
{% endfor %}
</table>
{% endif %}
{% endmacro %}

{% block heading %}{{ content.heading }}{% endblock %}

{% block content %}
{{ render_section(content.paragraphs, content.table_rows) }}
{% if content.button %}
<p style="margin: 20px 0;"><a href="{{ content.button.url }}" style="display: block; padding: 15px 20px; background: #1B4A86; border-radius: 18px; color: #FFFFFF; font-weight: 700; text-align: center; text-decoration: none;">{{ content.button.label }}</a></p>
{% endif %}
{{ render_section(content.closing_paragraphs, content.closing_table_rows) }}
{% endblock %}

{% block footer %}{{ content.footer }}{% endblock %}
