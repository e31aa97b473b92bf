"""Usage: print_html.py HTML_PATH PDF_PATH WIDTH HEIGHT, in points. Needs a display.

Prints as expo-print does on iOS: scripts enabled, zero margins, and no delay after the load event.
"""

import sys
from pathlib import Path

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import Gtk, WebKit2


def create_page_setup(width, height):
    page_setup = Gtk.PageSetup()
    page_setup.set_paper_size(Gtk.PaperSize.new_custom("sheet", "Sheet", width, height, Gtk.Unit.POINTS))
    for side in ("top", "right", "bottom", "left"):
        getattr(page_setup, f"set_{side}_margin")(0, Gtk.Unit.POINTS)
    return page_setup


def create_print_settings(pdf_path):
    settings = Gtk.PrintSettings()
    settings.set_printer("Print to File")
    settings.set(Gtk.PRINT_SETTINGS_OUTPUT_FILE_FORMAT, "pdf")
    settings.set(Gtk.PRINT_SETTINGS_OUTPUT_URI, pdf_path.as_uri())
    return settings


def print_html(html_path, pdf_path, width, height):
    # GTK rounds glyph advances to whole pixels when it hints. iOS does not hint.
    Gtk.Settings.get_default().set_properties(gtk_xft_hinting=0, gtk_xft_hintstyle="hintnone")
    web_view = WebKit2.WebView.new_with_context(WebKit2.WebContext.new_ephemeral())
    window = Gtk.OffscreenWindow(default_width=width, default_height=height)
    window.add(web_view)
    window.show_all()

    errors = []
    operation = WebKit2.PrintOperation.new(web_view)
    operation.set_page_setup(create_page_setup(width, height))
    operation.set_print_settings(create_print_settings(pdf_path))
    operation.connect("failed", lambda _, error: errors.append(error.message))
    operation.connect("finished", lambda _: Gtk.main_quit())

    def handle_load_change(_, event):
        if event == WebKit2.LoadEvent.FINISHED:
            operation.print_()

    web_view.connect("load-changed", handle_load_change)
    web_view.load_html(html_path.read_text(encoding="utf-8"), None)
    Gtk.main()
    if errors:
        sys.exit(f"Printing html_path={html_path} failed: {errors[0]}")


print_html(Path(sys.argv[1]), Path(sys.argv[2]), int(sys.argv[3]), int(sys.argv[4]))
