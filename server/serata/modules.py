import importlib
import pkgutil
from types import ModuleType


def import_submodules(package: ModuleType) -> list[ModuleType]:
    """Import and return every module in `package`."""
    modules = pkgutil.iter_modules(package.__path__, prefix=f"{package.__name__}.")
    return [importlib.import_module(module.name) for module in modules]
