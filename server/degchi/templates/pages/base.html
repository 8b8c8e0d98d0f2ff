{% set links = {"/privacy": "Privacy", "/terms": "Terms", "/delete-account": "Delete account"} %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Degchi</title>
    <link rel="icon" href="/static/dish-dal.svg" />
    <link rel="stylesheet" href="/static/styles.css" />
  </head>
  <body>
    <header><img src="/static/dish-dal.svg" alt="" width="44" height="44" />Degchi</header>
    <main>
      {% block content %}{% endblock %}
    </main>
    <nav aria-label="Policies and account">
      {% for path, label in links.items() %}
      <a href="{{ path }}"{% if current_path.startswith(path) %} aria-current="page"{% endif %}>{{ label }}</a>
      {% endfor %}
    </nav>
  </body>
</html>
