from bs4 import BeautifulSoup


def select_element(response, selector):
    return BeautifulSoup(response.text, "html.parser").select_one(selector)


def get_text(response, selector):
    return select_element(response, selector).get_text().strip()


def get_input_value(response, name):
    return select_element(response, f"[name={name}]")["value"]
