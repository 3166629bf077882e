<resources>
    <color name="page_background">#121212</color>
</resources>
