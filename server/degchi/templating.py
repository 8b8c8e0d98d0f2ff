from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

template_environment = Environment(
    loader=PackageLoader("degchi"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
