def get_error(response):
    """Return the status and error code of `response`, for one comparison with literals."""
    return response.status_code, response.json["code"]
