def build_text(title, *synonyms, summary="See a doctor."):
    return {"title": title, "summary": summary, "synonyms": synonyms}


def build_topic(topic_id="asthma", *, en=None, bg=None, **overrides):
    texts = {"en": en or build_text(topic_id.capitalize()), "bg": bg}
    return {
        "id": topic_id,
        "category": "general",
        "codes": [],
        "sourceUrl": f"https://example.org/{topic_id}",
        "texts": {language: text for language, text in texts.items() if text},
        **overrides,
    }
