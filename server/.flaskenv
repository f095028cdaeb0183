FLASK_APP=serata.wsgi
